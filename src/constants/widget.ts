/** As in app.json, for both systems. */
export const WIDGET_NAME = 'BirdWidget';
/** iOS leaves a widget blank when its picture has many more pixels than the widget does. */
export const WIDGET_PICTURE_PIXELS = 288;
