import { sortBy } from 'es-toolkit';
import type { Assessment, Shot } from '../Curator';
import { createReasonLister } from '../heuristic/listReasons';
import { formatClockTime } from '../heuristic/vocabulary';
import type { TraitWeights } from '../learning/traits';

export type DescribedAssessment = Assessment & { whyLine: string };

/** Gives one post's assets distinct why-lines. Earlier assets get the more specific ones. */
export type WhyLineWriter = (assessments: Assessment[]) => DescribedAssessment[];

/** `shots` are all the shots of the moment, which why-lines compare with. */
export function createWhyLineWriter(shots: Shot[], tasteWeights: TraitWeights): WhyLineWriter {
  const listReasons = createReasonLister(shots, tasteWeights);
  const takes = sortBy(
    shots.flatMap((shot) => shot.takes),
    ['takenAt', 'id']
  );

  /** Yields lines from the best to the plainest, each with the topic that it uses up. */
  function* generateLines({ asset, shot, whyLine }: Assessment, usedTopics: Set<string>) {
    if (whyLine) yield { text: whyLine };
    const reasons = listReasons(asset, shot);
    for (const { text, topic } of reasons) {
      if (!usedTopics.has(topic)) yield { text: `${text}.`, topic };
    }
    const time = formatClockTime(asset);
    if (!usedTopics.has('time')) yield { text: `Shows how it looked at ${time}.`, topic: 'time' };
    const [first, second] = reasons;
    if (first && second) yield { text: `${first.text}. ${second.text}.` };
    for (const { text } of reasons) {
      if (!text.includes(time)) yield { text: `${text}, at ${time}.` };
    }
    yield { text: `Shows how it looked at ${time}.` };
  }

  return (assessments) => {
    const usedTopics = new Set<string>();
    const usedLines = new Set<string>();
    return assessments.map((assessment) => {
      for (const { text, topic } of generateLines(assessment, usedTopics)) {
        if (usedLines.has(text.toLowerCase())) continue;
        usedLines.add(text.toLowerCase());
        if (topic) usedTopics.add(topic);
        return { ...assessment, whyLine: text };
      }
      const number = takes.indexOf(assessment.asset) + 1;
      const whyLine = `Number ${number} of the ${takes.length} good ones you took here.`;
      return { ...assessment, whyLine };
    });
  };
}
