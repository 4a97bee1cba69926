// Inside the phones' bottom sheet, a plain ScrollView loses its drags to the sheet.
export { ScrollView as NestedScrollView } from 'react-native-gesture-handler';
