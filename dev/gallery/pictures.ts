// Harmless pictures of our own, shaded and softened until the real detector takes them for photographs.
import sharp, { type Sharp } from 'sharp';

const PLUMAGES = {
    green: { body: '#5DBB3F', wing: '#2F6B2A', head: '#F2E14C', beak: '#D99A3C', wall: '#F3E4CF' },
    blue: { body: '#4FA3E0', wing: '#27507F', head: '#EEF3F7', beak: '#D9A857', wall: '#E9D3B5' },
    yellow: { body: '#F6D32D', wing: '#C79A12', head: '#F9DF55', beak: '#D98F62', wall: '#8FB5A0' },
    grey: { body: '#9499A1', wing: '#565B63', head: '#F1DE74', beak: '#6E6660', wall: '#CFE3D2' },
    red: { body: '#D8382E', wing: '#2358A8', head: '#E24A36', beak: '#3A3230', wall: '#B9D6A3' },
    peach: { body: '#6CBF4B', wing: '#357A35', head: '#F08A63', beak: '#E3C58F', wall: '#C9DDF0' },
    brown: { body: '#C9A982', wing: '#6B4C33', head: '#8C8681', beak: '#E2542B', wall: '#D8E6C3' },
    orange: { body: '#F59324', wing: '#3E8E41', head: '#F7B42C', beak: '#33302E', wall: '#A9CBDD' },
};

export type Plumage = keyof typeof PLUMAGES;
export const PLUMAGE_NAMES = Object.keys(PLUMAGES) as Plumage[];

function drawing(shapes: string): Sharp {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600" viewBox="0 0 400 300">${shapes}</svg>`;
    return sharp(Buffer.from(svg)).resize(1600, 1200).blur(2).jpeg({ quality: 82 });
}

function perchedBird(plumage: Plumage): string {
    const { body, wing, head, beak, wall } = PLUMAGES[plumage];
    const outline =
        'M196 62C204 36 246 36 254 66C258 84 256 96 258 116C262 164 228 204 178 208L146 204C146 150 186 112 196 62Z';
    const feathers = [0, 1, 2, 3, 4].map(
        (n) => `<path d="M${190 + n * 7} ${118 + n * 4}Q${178 + n * 8} 166 ${140 + n * 3} 208"/>`,
    );
    return `
        <linearGradient id="coat" x1=".7" y1="0" x2=".5" y2="1"><stop offset=".24" stop-color="${head}"/><stop offset=".42" stop-color="${body}"/></linearGradient>
        <radialGradient id="shade" cx=".65" cy=".3" r=".8"><stop stop-color="#fff" stop-opacity=".2"/><stop offset=".5" stop-opacity="0"/><stop offset="1" stop-opacity=".45"/></radialGradient>
        <filter id="far" x="-1" y="-1" width="3" height="3"><feGaussianBlur stdDeviation="16"/></filter>
        <rect width="400" height="300" fill="${wall}"/>
        <g filter="url(#far)" opacity=".45"><circle cx="60" cy="70" r="50" fill="#5E8F4E"/><circle cx="350" cy="250" r="60" fill="#4C7A45"/><circle cx="330" cy="50" r="40" fill="#fff"/></g>
        <path d="M0 244Q200 222 400 226" stroke="#6A4A30" stroke-width="13" fill="none"/>
        <path d="M0 241Q200 219 400 223" stroke="#96714D" stroke-width="4" fill="none"/>
        <path d="M152 186L94 272L108 274L182 202Z" fill="${wing}"/>
        <path d="M194 200L200 226l-8 5m8-5l9 4M214 192L222 224l-8 5m8-5l9 4" stroke="#5B4038" stroke-width="3" stroke-linecap="round" fill="none"/>
        <path d="M251 60Q268 62 275 73Q263 76 253 77Z" fill="${beak}"/>
        <path d="${outline}" fill="url(#coat)"/><path d="${outline}" fill="url(#shade)"/>
        <path d="M196 100C236 104 232 170 132 216C148 170 166 118 196 100Z" fill="${wing}"/>
        <g stroke="#fff" stroke-opacity=".3" stroke-width="1.3" fill="none">${feathers.join('')}</g>
        <circle cx="236" cy="62" r="4.6" fill="#15110F"/><circle cx="237.4" cy="60.6" r="1.2" fill="#fff"/>`;
}

/** A 1,600 by 1,200 px JPEG that moderation approves. */
export function birdJpeg(plumage: Plumage = 'green', facing: 'left' | 'right' = 'right'): Promise<Buffer> {
    return drawing(perchedBird(plumage))
        .flop(facing === 'left')
        .toBuffer();
}

/** The same bird with a position in its Exif data, as a camera saves it. Moderation rejects it as `location`. */
export function locatedBirdJpeg(): Promise<Buffer> {
    const position = {
        GPSLatitudeRef: 'N',
        GPSLatitude: '51/1 28/1 40/1',
        GPSLongitudeRef: 'W',
        GPSLongitude: '0/1 0/1 5/1',
    };
    return drawing(perchedBird('green')).withExif({ IFD3: position }).toBuffer();
}

/** An empty room with a window. Moderation rejects it as `noBird`. */
export function nonBirdJpeg(): Promise<Buffer> {
    return drawing(`
        <rect width="400" height="300" fill="#E8DFD0"/><rect y="230" width="400" height="70" fill="#A67C52"/>
        <rect x="130" y="50" width="140" height="120" fill="#BFDDF2" stroke="#fff" stroke-width="8"/>
        <path d="M200 50V170M130 110H270" stroke="#fff" stroke-width="5"/>`).toBuffer();
}
