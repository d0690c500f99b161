export function mean(values: number[]): number {
    return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function meanWithout(values: number[], atEachEnd: number): number {
    const middle = new Float64Array(values).sort().subarray(atEachEnd, values.length - atEachEnd);
    return middle.reduce((sum, value) => sum + value, 0) / middle.length;
}

export function median(values: number[]): number {
    return meanWithout(values, Math.floor((values.length - 1) / 2));
}

/** The mean without the lowest and the highest fifth. From three values on, one outlier is always left out. */
export function trimmedMean(values: number[]): number {
    return meanWithout(values, Math.round(values.length / 5));
}

export function extentOf(values: number[]): { min: number; max: number } {
    return {
        min: values.reduce((least, value) => Math.min(least, value), Infinity),
        max: values.reduce((most, value) => Math.max(most, value), -Infinity),
    };
}
