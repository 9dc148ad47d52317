// Who works in the demo shop. Everyone in it is invented.

export const DEMO_EMAIL = 'demo@example.com';
export const DEMO_SHOP = 'Kaveri Pawnbrokers';
export const BRANCH_NAMES = {main: 'Temple Street', market: 'Market Road'};
export type BranchName = keyof typeof BRANCH_NAMES;

export const LOGINS = {
  owner: {name: 'Meena Sundaram', pin: '2468', post: 'Owner, both branches'},
  main: {name: 'Arjun Pillai', pin: '1357', post: `Staff, ${BRANCH_NAMES.main}`},
  trainee: {name: 'Farah Sheikh', pin: '8024', post: `Staff with few rights, ${BRANCH_NAMES.main}`},
  market: {name: 'Joseph Kurian', pin: '9753', post: `Staff, ${BRANCH_NAMES.market}`},
};
