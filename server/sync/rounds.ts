interface Waiting<Job, Result> {
  job: Job;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

interface Pace {
  /** How many businesses are served at once. */
  lanes: number;
  jobsPerRound: number;
}

/**
 * Serves each business one round at a time, and the businesses in turn. Jobs that arrive meanwhile share the next
 * round, so the busier the server is, the less each job costs. A job on a quiet server starts at once.
 */
export function inRounds<Job, Result>(
  {lanes, jobsPerRound}: Pace,
  serve: (businessId: string, jobs: Job[]) => Promise<(Result | Error)[]>,
) {
  const queues = new Map<string, Waiting<Job, Result>[]>();
  const serving = new Set<string>();

  async function run(businessId: string, round: Waiting<Job, Result>[]) {
    serving.add(businessId);
    try {
      const outcomes = await serve(
        businessId,
        round.map(({job}) => job),
      );
      outcomes.forEach((outcome, place) =>
        outcome instanceof Error ? round[place]?.reject(outcome) : round[place]?.resolve(outcome),
      );
    } catch (error) {
      round.forEach(({reject}) => reject(error));
    }
    serving.delete(businessId);
    startNext();
  }

  function startNext() {
    for (const [businessId, queue] of queues) {
      if (serving.size >= lanes) {
        return;
      }
      if (!serving.has(businessId)) {
        queues.delete(businessId);
        if (queue.length > jobsPerRound) {
          queues.set(businessId, queue.splice(jobsPerRound));
        }
        void run(businessId, queue);
      }
    }
  }

  return (businessId: string, job: Job) =>
    new Promise<Result>((resolve, reject) => {
      const queue = queues.get(businessId) ?? [];
      queue.push({job, resolve, reject});
      queues.set(businessId, queue);
      startNext();
    });
}
