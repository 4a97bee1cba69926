export { ForecastLink as default } from '@/features/map-tab/forecast-link.tsx';
