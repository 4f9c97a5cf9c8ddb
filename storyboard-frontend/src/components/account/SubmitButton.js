import { StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../../styles/theme.js';
import Button from '../Button.js';
import Notice from '../Notice.js';

/** The pill that sends a `useServerForm`, under the reason why it last failed. */
export default function SubmitButton({ form: { submit, busy, failure }, ...button }) {
    return (
        <>
            {Boolean(failure) && <Notice warns message={failure} />}
            <Button busy={busy} onPress={submit} style={styles.pill} {...button} />
        </>
    );
}

const styles = StyleSheet.create({
    pill: { borderRadius: TOUCH_SIZE },
});
