// Preloaded with `--import`, so that a test can cause an unhandled rejection in the server process.
process.on('SIGUSR2', () => {
  void Promise.reject(Object.assign(new Error('Unknown phone=99112233'), { phone: '99112233' }));
});
