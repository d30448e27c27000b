import { createWasmBinding, instantiateEngineModule } from './wasmBinding.js';

const SNAPSHOTS_PER_SECOND = 60;

/** Runs one engine on the audio thread. The page's side is dev/workletBinding.js. */
class EngineProcessor extends AudioWorkletProcessor {
  constructor({ processorOptions: { wasmBytes, snapshot } }) {
    super();
    this.binding = createWasmBinding(instantiateEngineModule(new WebAssembly.Module(wasmBytes)));
    this.binding.prepare(sampleRate);
    this.snapshot = snapshot;
    this.framesUntilSnapshot = 0;
    this.port.onmessage = ({ data: { name, args } }) => this.binding[name](...args);
  }

  process(inputs, [[left, right]]) {
    this.binding.render(left, right);
    this.framesUntilSnapshot -= left.length;
    if (this.framesUntilSnapshot <= 0) {
      this.framesUntilSnapshot += sampleRate / SNAPSHOTS_PER_SECOND;
      this.binding.readMeter(this.snapshot.meter);
      this.binding.readScope(this.snapshot.scope);
      this.binding.readStatus(this.snapshot.status);
      this.port.postMessage(this.snapshot);
    }
    return true;
  }
}

registerProcessor('siang-engine', EngineProcessor);
