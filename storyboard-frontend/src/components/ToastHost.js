import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { palette, shared } from '../styles/theme.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Icon from './Icon.js';

function Message({ text1, isVisible, hide, props: { isError, action } }) {
    if (!isVisible) return null;
    const act = () => {
        hide();
        action.onPress();
    };
    return (
        <View role="alert" style={[shared.row, styles.message]}>
            {isError && <Icon name="alert-circle" color={palette.white} />}
            <AppText color={palette.white} style={styles.text}>
                {text1}
            </AppText>
            {action && <Button look="accent" label={action.label} onPress={act} />}
        </View>
    );
}

const LAYOUTS = { message: (toast) => <Message {...toast} /> };

export default function ToastHost() {
    return <Toast config={LAYOUTS} type="message" topOffset={useSafeAreaInsets().top + 56} />;
}

const styles = StyleSheet.create({
    message: {
        maxWidth: '94%',
        paddingVertical: 4,
        paddingLeft: 14,
        paddingRight: 4,
        borderRadius: 10,
        backgroundColor: palette.charcoal,
        boxShadow: '0 2px 10px rgba(0, 0, 0, 0.4)',
    },
    text: { flexShrink: 1, paddingVertical: 8, paddingRight: 10, fontSize: 15 },
});
