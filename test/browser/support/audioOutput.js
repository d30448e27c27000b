/** Runs in the page: copies whatever is connected to the speakers into an analyser. */
export function installOutputProbe() {
  const { connect } = AudioNode.prototype;
  AudioNode.prototype.connect = function connectWithProbe(destination, ...rest) {
    if (destination instanceof AudioDestinationNode) {
      window.outputAnalyser = new AnalyserNode(this.context, { fftSize: 16384 });
      connect.call(this, window.outputAnalyser);
    }
    return connect.call(this, destination, ...rest);
  };
}

/** Returns the latest 16,384 samples that the page sent to the speakers, mixed to mono. */
export async function readAudioOutput(page) {
  await page.waitForFunction(() => window.outputAnalyser);
  const { samples, sampleRate } = await page.evaluate(() => {
    const analyser = window.outputAnalyser;
    const values = new Float32Array(analyser.fftSize);
    analyser.getFloatTimeDomainData(values);
    return { samples: values, sampleRate: analyser.context.sampleRate };
  });
  return { samples: Float32Array.from(samples), sampleRate };
}
