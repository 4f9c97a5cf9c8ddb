import { ActivityIndicator } from 'react-native';
import { palette } from '../../styles/theme.js';
import Notice from '../Notice.js';

/** Stands in for `useServerData` that has not arrived: a spinner, or why it failed. */
export default function Awaited({ request: { data, error, reload } }) {
    if (error) return <Notice warns message={error.message} action={{ label: 'Try again', onPress: reload }} />;
    return data ? null : <ActivityIndicator aria-label="Loading" color={palette.crimson} />;
}
