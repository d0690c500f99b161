import * as tf from '@tensorflow/tfjs-core';
import { resize, type Picture } from './picture.ts';
import { runModel } from './runModel.ts';

/** Each from 0 to 1. */
export interface Scores {
    unsafe: number;
    person: number;
    bird: number;
}

const SAFETY_EDGE = 224;
const DETECTOR_EDGE = 416;
/** Blue, green and red: each one's place in a pixel, and how the detector was trained to see it. */
const DETECTOR_PLANES = [
    { channel: 2, mean: 103.53, deviation: 57.375 },
    { channel: 1, mean: 116.28, deviation: 57.12 },
    { channel: 0, mean: 123.675, deviation: 58.395 },
];
const COCO = { classes: 80, person: 0, bird: 14 };

// The inputs are filled in plain loops: tensor operations do this job far more slowly.
function safetyInput(picture: Picture): tf.Tensor {
    const rgb = resize(picture, SAFETY_EDGE, SAFETY_EDGE).data.filter((_, at) => at % 4 < 3);
    return tf.tensor(
        new Float32Array(rgb).map((value) => value / 255),
        [1, SAFETY_EDGE, SAFETY_EDGE, 3],
    );
}

/** The whole picture in the middle of a padded square, one colour after the other. */
function detectorInput(picture: Picture): tf.Tensor {
    const scale = DETECTOR_EDGE / Math.max(picture.width, picture.height);
    const fit = (edge: number): number => Math.max(1, Math.round(edge * scale));
    const { data, width, height } = resize(picture, fit(picture.width), fit(picture.height));
    const corner = Math.floor((DETECTOR_EDGE - height) / 2) * DETECTOR_EDGE + Math.floor((DETECTOR_EDGE - width) / 2);
    const input = new Float32Array(DETECTOR_PLANES.length * DETECTOR_EDGE ** 2);
    DETECTOR_PLANES.forEach(({ channel, mean, deviation }, plane) => {
        const start = plane * DETECTOR_EDGE ** 2 + corner;
        for (let y = 0; y < height; y++) {
            for (let x = 0; x < width; x++) {
                input[start + y * DETECTOR_EDGE + x] = (data[(y * width + x) * 4 + channel]! - mean) / deviation;
            }
        }
    });
    return tf.tensor(input, [1, DETECTOR_PLANES.length, DETECTOR_EDGE, DETECTOR_EDGE]);
}

/** The detector scores each class in every cell of three grids. Its other outputs are boxes. */
function bestOfEachClass(outputs: tf.Tensor[]): tf.Tensor {
    const grids = outputs.filter(({ shape }) => shape[2] === COCO.classes);
    return tf.max(tf.concat(grids, 1), 1);
}

export async function scorePicture(picture: Picture): Promise<Scores> {
    // The other two classes are "drawing" and "neutral".
    const [, hentai = NaN, , porn = NaN, sexy = NaN] = await runModel('safety', () => safetyInput(picture), tf.concat);
    const objects = await runModel('objects', () => detectorInput(picture), bestOfEachClass);
    return { unsafe: hentai + porn + sexy, person: objects[COCO.person] ?? NaN, bird: objects[COCO.bird] ?? NaN };
}
