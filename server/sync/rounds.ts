interface Waiting<Job, Result> {
  job: Job;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

interface Pace {
  /** How many rounds are served at once. */
  lanes: number;
  jobsPerRound: number;
  /** How many of the lanes one business may fill. By default, one. */
  lanesEach?: number;
}

/**
 * Serves each business's jobs in rounds, and the businesses in turn. Jobs that arrive meanwhile share the next
 * round, so the busier the server is, the less each job costs. A job on a quiet server starts at once.
 */
export function inRounds<Job, Result>(
  {lanes, jobsPerRound, lanesEach = 1}: Pace,
  serve: (businessId: string, jobs: Job[]) => Promise<(Result | Error)[]>,
) {
  const queues = new Map<string, Waiting<Job, Result>[]>();
  const serving: string[] = [];

  async function run(businessId: string, round: Waiting<Job, Result>[]) {
    serving.push(businessId);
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
    serving.splice(serving.indexOf(businessId), 1);
    startNext();
  }

  function startNext() {
    for (const [businessId, queue] of queues) {
      if (serving.length >= lanes) {
        return;
      }
      if (serving.filter(id => id === businessId).length < lanesEach) {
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
