export { SettingsScreen as default } from '@/components/more/settings-screen';
