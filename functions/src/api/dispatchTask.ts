import type { ServerContext, Task } from '../ServerContext';

/** Runs one queued task. A rejection makes the queue retry it. */
export async function dispatchTask(context: ServerContext, task: Task): Promise<void> {
  switch (task.type) {
    case 'curateDay':
      return (await import('../jobs/curateDay')).curateDay(context, task.userId, task.date);
    case 'runDeletion':
      return (await import('../deletion/runDeletion')).runDeletion(context, task.userId);
  }
}
