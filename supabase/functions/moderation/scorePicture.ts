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
const DETECTOR_MEAN_BGR = [103.53, 116.28, 123.675];
const DETECTOR_DEVIATION_BGR = [57.375, 57.12, 58.395];
const COCO = { classes: 80, person: 0, bird: 14 };

function rgbBatch({ data, width, height }: Picture): tf.Tensor4D {
    return tf.slice(tf.tensor4d(new Float32Array(data), [1, height, width, 4]), 0, [1, height, width, 3]);
}

/** The whole picture in a padded square: blue first, normalised, channels before rows. */
function detectorInput(picture: Picture): tf.Tensor {
    const scale = DETECTOR_EDGE / Math.max(picture.width, picture.height);
    const width = Math.max(1, Math.round(picture.width * scale));
    const height = Math.max(1, Math.round(picture.height * scale));
    const margins = (edge: number): [number, number] => [
        Math.floor((DETECTOR_EDGE - edge) / 2),
        Math.ceil((DETECTOR_EDGE - edge) / 2),
    ];
    const bgr = tf.reverse(rgbBatch(resize(picture, width, height)), 3);
    const normalised = tf.div(tf.sub(bgr, DETECTOR_MEAN_BGR), DETECTOR_DEVIATION_BGR);
    return tf.transpose(tf.pad(normalised, [[0, 0], margins(height), margins(width), [0, 0]]), [0, 3, 1, 2]);
}

/** The detector scores each class in every cell of three grids. Its other outputs are boxes. */
function bestOfEachClass(outputs: tf.Tensor[]): tf.Tensor {
    const grids = outputs.filter(({ shape }) => shape[2] === COCO.classes);
    return tf.max(tf.concat(grids, 1), 1);
}

export async function scorePicture(picture: Picture): Promise<Scores> {
    // The other two classes are "drawing" and "neutral".
    const [, hentai = NaN, , porn = NaN, sexy = NaN] = await runModel(
        'safety',
        () => tf.div(rgbBatch(resize(picture, SAFETY_EDGE, SAFETY_EDGE)), 255),
        tf.concat,
    );
    const objects = await runModel('objects', () => detectorInput(picture), bestOfEachClass);
    return { unsafe: hentai + porn + sexy, person: objects[COCO.person] ?? NaN, bird: objects[COCO.bird] ?? NaN };
}
