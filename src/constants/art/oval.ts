/** An ellipse as path data, so that several can share one SVG node. */
export function oval(x: number, y: number, radiusX: number, radiusY: number = radiusX): string {
    const arc = `a${radiusX} ${radiusY} 0 1 0`;
    return `M${x} ${y}m${-radiusX} 0${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}
