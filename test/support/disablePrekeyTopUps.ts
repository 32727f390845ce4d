// Import this before the client. Reporting a full store stops prekey top-ups,
// whose ML-KEM keys would dominate the run time of a test with many numbers.
jest.mock('../../src/modules/sessions/prekeyRepository', () => ({
  ...jest.requireActual('../../src/modules/sessions/prekeyRepository'),
  countCurrentPrekeys: async () => Infinity,
}));
