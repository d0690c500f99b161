import { setWasmPaths } from '@tensorflow/tfjs-backend-wasm';
import { loadGraphModelSync } from '@tensorflow/tfjs-converter';
import { env, setBackend, tidy, type io, type Platform, type Tensor } from '@tensorflow/tfjs-core';
import { readAsset } from './assets.ts';

/** TensorFlow.js knows browsers and Node. An Edge Function is neither, so it is told how to do these few things. */
function edgePlatform(wasm: Uint8Array<ArrayBuffer>): Platform {
    return {
        fetch: () => Promise.resolve(new Response(wasm)),
        now: () => performance.now(),
        encode: (text) => new TextEncoder().encode(text),
        decode: (bytes, encoding) => new TextDecoder(encoding).decode(bytes),
        isTypedArray: (value): value is Float32Array => ArrayBuffer.isView(value),
    };
}

let started = false;

async function startTensorFlow(): Promise<void> {
    env().setPlatform('edge', edgePlatform(await readAsset('tfjs-backend-wasm-simd.wasm')));
    env().set('WASM_HAS_MULTITHREAD_SUPPORT', false);
    setWasmPaths('', true);
    started = await setBackend('wasm');
    if (!started) throw new Error('TensorFlow.js did not start');
}

/** Loads a model, runs it and frees it: the worker's memory holds one at a time. */
export async function runModel(
    name: 'safety' | 'objects',
    makeInput: () => Tensor,
    toScores: (outputs: Tensor[]) => Tensor,
): Promise<number[]> {
    if (!started) await startTensorFlow();
    const [graph, weights] = await Promise.all([readAsset(`${name}.json`), readAsset(`${name}.bin`)]);
    const model = loadGraphModelSync([JSON.parse(new TextDecoder().decode(graph)) as io.ModelJSON, weights.buffer]);
    try {
        return tidy(() => Array.from(toScores([model.execute(makeInput())].flat()).dataSync()));
    } finally {
        model.dispose();
    }
}
