import { isJobOpen, type Job } from '@domain/job';
import { useValue } from '@legendapp/state/react';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionTitle } from '@/components/SectionTitle';
import { formatCount } from '@/utils/formatCount';
import { useSession } from '../common/SessionContext';
import { CancelJobSheet } from './CancelJobSheet';

export function OpenJobs() {
  const { collections } = useSession();
  const jobs = useValue(() => collections.jobs.documents$.get().filter(isJobOpen));
  const [jobToCancel, setJobToCancel] = useState<Job | null>(null);
  if (jobs.length === 0) return null;
  return (
    <>
      <SectionTitle>Curating</SectionTitle>
      <ListGroup>
        {jobs.map((job) => (
          <ListRow
            key={job.id}
            icon="sparkles-outline"
            title={job.chapter?.title ?? 'The last two weeks'}
            detail={`${job.dates.length - job.pendingDates.length} of ${formatCount(job.dates.length, 'day')} ready`}
            accessory={
              <Button
                label="Stop"
                variant="quiet"
                size="small"
                className="-mr-2"
                onPress={() => setJobToCancel(job)}
              />
            }
          />
        ))}
      </ListGroup>
      <CancelJobSheet job={jobToCancel} onClose={() => setJobToCancel(null)} />
    </>
  );
}
