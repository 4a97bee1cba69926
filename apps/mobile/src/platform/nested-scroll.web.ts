export { ScrollView as NestedScrollView } from 'react-native';
