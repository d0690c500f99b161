/** What the home-screen widget shows, ready to draw. All strings: iOS keeps it in a property list, which has no null. */
export interface WidgetFace {
    name: string;
    /** The weight, or what stands in its place. */
    figure: string;
    /** Empty where there is no record. */
    date: string;
    link: string;
    fill: string;
    textColor: string;
    outline: string;
    paper: string;
}

export interface WidgetContent {
    face: WidgetFace;
    /** The whole photo's address. */
    photoUri: string | null;
}
