export function expectOutputsWithin(outputs, expectedOutputs, relativeTolerance) {
  for (const name of Object.keys(expectedOutputs)) {
    const relativeError = Math.abs(outputs[name] / expectedOutputs[name] - 1);
    expect(relativeError).toBeLessThanOrEqual(relativeTolerance);
  }
}
