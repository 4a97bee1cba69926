import './src/data/load-early.ts';
import './src/data/zod-without-eval.ts';
import 'expo-router/entry';
import './src/shell/background-work';
