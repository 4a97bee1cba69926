import { later } from '@/shell/later.tsx';

export default later('AlertScreen');
