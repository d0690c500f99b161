/** Four bytes a pixel: red, green, blue and alpha. */
export interface Picture {
    data: Uint8ClampedArray;
    width: number;
    height: number;
}

export interface Area {
    x: number;
    y: number;
    width: number;
    height: number;
}

export function centreSquare({ width, height }: Picture): Area {
    const edge = Math.min(width, height);
    return { x: Math.floor((width - edge) / 2), y: Math.floor((height - edge) / 2), width: edge, height: edge };
}

/**
 * Each new pixel is the mean of those it covers. TensorFlow's own resizing samples instead, which turns cage bars
 * into moiré, and needs the whole photo as floats, 30 MB of the worker's memory.
 */
export function resize(
    source: Picture,
    width: number,
    height: number,
    area: Area = { x: 0, y: 0, width: source.width, height: source.height },
): Picture {
    const { data: pixels, width: sourceWidth } = source;
    const data = new Uint8ClampedArray(width * height * 4).fill(255);
    for (let row = 0; row < height; row++) {
        const firstY = area.y + Math.floor((row * area.height) / height);
        const endY = area.y + Math.ceil(((row + 1) * area.height) / height);
        for (let column = 0; column < width; column++) {
            const firstX = area.x + Math.floor((column * area.width) / width);
            const endX = area.x + Math.ceil(((column + 1) * area.width) / width);
            let red = 0;
            let green = 0;
            let blue = 0;
            for (let y = firstY; y < endY; y++) {
                for (let at = (y * sourceWidth + firstX) * 4, end = at + (endX - firstX) * 4; at < end; at += 4) {
                    red += pixels[at]!;
                    green += pixels[at + 1]!;
                    blue += pixels[at + 2]!;
                }
            }
            const count = (endY - firstY) * (endX - firstX);
            const target = (row * width + column) * 4;
            data[target] = red / count;
            data[target + 1] = green / count;
            data[target + 2] = blue / count;
        }
    }
    return { data, width, height };
}
