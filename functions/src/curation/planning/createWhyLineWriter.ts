import { lowerFirst, sortBy } from 'es-toolkit';
import type { Assessment, Shot } from '../Curator';
import { createReasonLister } from '../heuristic/listReasons';
import { formatClockTime } from '../heuristic/vocabulary';
import type { TraitWeights } from '../learning/traits';

/**
 * Returns a function that never gives the same why-line twice. Earlier calls get the more
 * specific lines, so call it for slides before alternatives.
 */
export function createWhyLineWriter(shots: Shot[], tasteWeights: TraitWeights) {
  const listReasons = createReasonLister(shots, tasteWeights);
  const takes = sortBy(
    shots.flatMap((shot) => shot.takes),
    ['takenAt', 'id']
  );
  const usedTopics = new Set<string>();
  const usedLines = new Set<string>();

  function listLines({ asset, shot }: Assessment): { text: string; topics: string[] }[] {
    const reasons = listReasons(asset, shot);
    const unusedReasons = reasons.filter(({ topic }) => !usedTopics.has(topic));
    const time = formatClockTime(asset);
    const [first, second] = reasons;
    return [
      ...unusedReasons.map(({ topic, text }) => ({ text, topics: [topic] })),
      ...(first && second
        ? [{ text: `${first.text}; ${lowerFirst(second.text)}`, topics: [] }]
        : []),
      ...reasons
        .filter(({ text }) => !text.includes(time))
        .map(({ text }) => ({ text: `${text}, at ${time}`, topics: [] })),
      { text: `How it looked at ${time}`, topics: [] },
    ];
  }

  return (assessment: Assessment): string => {
    const { asset, whyLine } = assessment;
    const lines = [
      ...(whyLine ? [{ text: whyLine, topics: [] }] : []),
      ...listLines(assessment).map(({ text, topics }) => ({ text: `${text}.`, topics })),
    ];
    const { text, topics } = lines.find((line) => !usedLines.has(line.text.toLowerCase())) ?? {
      text: `Number ${takes.indexOf(asset) + 1} of the ${takes.length} good ones you took here.`,
      topics: [],
    };
    usedLines.add(text.toLowerCase());
    for (const topic of topics) usedTopics.add(topic);
    return text;
  };
}
