export type DiskFault = 'fail' | 'kill';

const fresh = () => ({ writes: 0, faultAt: 0, fault: 'fail' as DiskFault, full: false, killed: false });
let state = fresh();

/** The one disk under both SQLite and the file system. Each statement or file operation that changes it is a write. */
export const disk = {
    /** `fail` refuses the nth write from now, once. `kill` ends the app there: nothing is stored until a restart. */
    faultAtWrite(fault: DiskFault, nth: number): void {
        Object.assign(state, { fault, faultAt: state.writes + nth });
    },
    /** While it is full, only deleting a file works. */
    setFull(full: boolean): void {
        state.full = full;
    },
    kill(): void {
        state.killed = true;
    },
    mend(): void {
        state = fresh();
    },
    get full(): boolean {
        return state.full;
    },
    get killed(): boolean {
        return state.killed;
    },
    get faultHappened(): boolean {
        return state.faultAt > 0 && state.writes >= state.faultAt;
    },
};

/** Counts a write, and says whether it reaches the disk. */
export function admitWrite(needsRoom = true): boolean {
    if (state.killed) return false;
    if (++state.writes !== state.faultAt) return !(state.full && needsRoom);
    state.killed = state.fault === 'kill';
    return false;
}
