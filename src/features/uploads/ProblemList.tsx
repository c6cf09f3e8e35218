import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { SectionTitle } from '@/components/SectionTitle';
import type { UploadProblem } from '@/systems/upload/UploadQueue';
import { formatNumber } from '@/utils/formatCount';
import { useSession } from '../common/SessionContext';
import { ProblemRow } from './ProblemRow';

const PAGE_SIZE = 10;

export function ProblemList({ problems }: { problems: UploadProblem[] }) {
  const { uploads } = useSession();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const applyToAll = (action: (assetId: string) => void) => {
    for (const { assetId } of problems) action(assetId);
  };
  return (
    <>
      <SectionTitle>{`Needs you · ${formatNumber(problems.length)}`}</SectionTitle>
      <ListGroup>
        {problems.slice(0, visibleCount).map((problem) => (
          <ProblemRow key={problem.assetId} problem={problem} />
        ))}
        {problems.length > visibleCount && (
          <Button
            label="Show more"
            variant="link"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </ListGroup>
      {problems.length > 1 && (
        <View className="flex-row gap-2 pt-2">
          <Button
            label="Retry all"
            variant="secondary"
            size="small"
            className="flex-1"
            onPress={() => applyToAll(uploads.retry)}
          />
          <Button
            label="Skip all"
            variant="secondary"
            size="small"
            className="flex-1"
            onPress={() => applyToAll(uploads.skip)}
          />
        </View>
      )}
    </>
  );
}
