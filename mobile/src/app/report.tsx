export { ReportScreen as default } from '@/components/report-form/report-screen';
