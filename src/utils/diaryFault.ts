/** The diary cannot be opened for a reason that the keeper can put right. */
export class DiaryFault extends Error {
    constructor(readonly reason: 'newerDiary' | 'openElsewhere') {
        super(reason);
    }
}
