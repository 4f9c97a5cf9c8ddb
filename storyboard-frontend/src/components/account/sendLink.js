import { Share } from 'react-native';

export const sendLink = ({ text, link }) => Share.share({ message: `${text} ${link}` });
