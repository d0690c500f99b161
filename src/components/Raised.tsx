import type { ReactNode } from 'react';
import { Animated, View, type StyleProp, type ViewStyle } from 'react-native';

import { MOTION_MS, OUTLINE, RADIUS, SIZE } from '@/constants/layout';
import { themedStyles } from '@/context/ThemeContext';
import { useGlide } from '@/hooks/useGlide';

import { Tappable, type TappableProps } from './Tappable';

export interface RaisedProps extends Omit<TappableProps, 'children' | 'dims'> {
    fill?: string;
    /** Fills the ledge, as under the tab bar's discs. Left out, the ledge is solid ink. */
    underside?: string;
    radius?: number;
    /** Stays down, as a chosen chip does. */
    sunk?: boolean;
    faceStyle?: StyleProp<ViewStyle>;
    children: ReactNode;
}

/** An outlined face that stands on a ledge and sinks onto it when pressed. */
export function Raised({
    fill,
    underside,
    radius = RADIUS.button,
    sunk,
    faceStyle,
    style,
    children,
    ...rest
}: RaisedProps): ReactNode {
    const styles = useStyles();
    const corners = { borderRadius: radius };
    return (
        <Tappable {...rest} dims={false} style={[styles.frame, style]}>
            {(pressed) => (
                <>
                    {!rest.disabled && (
                        <View
                            style={[styles.ledge, corners, underside !== undefined && { backgroundColor: underside }]}
                        />
                    )}
                    <Face
                        down={Boolean(pressed || sunk || rest.disabled)}
                        style={[
                            styles.face,
                            corners,
                            fill !== undefined && { backgroundColor: fill },
                            rest.disabled && styles.disabled,
                            faceStyle,
                        ]}
                    >
                        {children}
                    </Face>
                </>
            )}
        </Tappable>
    );
}

interface FaceProps {
    down: boolean;
    style: StyleProp<ViewStyle>;
    children: ReactNode;
}

function Face({ down, style, children }: FaceProps): ReactNode {
    const translateY = useGlide(down ? SIZE.ledge : 0, MOTION_MS.sink);
    return <Animated.View style={[style, { transform: [{ translateY }] }]}>{children}</Animated.View>;
}

const useStyles = themedStyles(({ colors }) => ({
    frame: { paddingBottom: SIZE.ledge, maxWidth: '100%' },
    ledge: {
        position: 'absolute',
        top: SIZE.ledge,
        bottom: 0,
        start: 0,
        end: 0,
        backgroundColor: colors.ledge,
        borderColor: colors.outline,
        borderWidth: OUTLINE.control,
    },
    // No `flexGrow`: inside an auto-height frame, Yoga would grow it to the height of the frame's parent.
    face: {
        minHeight: SIZE.target - SIZE.ledge,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.card,
        borderColor: colors.outline,
        borderWidth: OUTLINE.control,
    },
    disabled: { backgroundColor: colors.field, borderColor: colors.rule },
}));
