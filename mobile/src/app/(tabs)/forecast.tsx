export { ForecastScreen as default } from '@/components/forecast/forecast-screen';
