import 'expo-router/entry';
import './src/shell/background-work';
