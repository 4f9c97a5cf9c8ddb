import { Share } from 'react-native';

export const shareLink = (message, link) => Share.share({ message: `${message} ${link}` });
