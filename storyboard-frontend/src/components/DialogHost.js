import { useDialogQueue } from '../utilities/dialogs.js';
import Dialog from './Dialog.js';
import FormDialog from './FormDialog.js';

export default function DialogHost() {
    const question = useDialogQueue((state) => state.questions[0]);
    if (!question) return null;
    const { id, choices, answer, ...content } = question;
    if (content.fields) return <FormDialog key={id} {...content} onAnswer={answer} />;
    const buttons = choices.map(({ value, ...button }) => ({ ...button, onPress: () => answer(value) }));
    return <Dialog {...content} buttons={buttons} onDismiss={() => answer(null)} />;
}
