/** A patch of flat colour or, with a `width`, a line. */
export interface Mark {
    d: string;
    color: string;
    width?: number;
}

/** A filled shape with an ink outline. Its marks are cut to its edge. */
export interface Solid {
    d: string;
    fill: string;
    marks?: Mark[];
}

export type Shape = Mark | Solid;

export interface MotionScript {
    /** CSS transforms, by the share of the run at which each is reached. */
    keyframes: Record<`${number}%`, { transform: string }>;
    origin: string;
    milliseconds: number;
    repeats: number;
}
