/** Delays each call of service[methodName] until the returned function is called. */
export function holdCalls(service, methodName) {
  const callMethod = service[methodName];
  let releaseCalls;
  const releasePromise = new Promise(resolve => {
    releaseCalls = resolve;
  });
  jest.spyOn(service, methodName).mockImplementation(async (...parameters) => {
    await releasePromise;
    return callMethod(...parameters);
  });
  return releaseCalls;
}
