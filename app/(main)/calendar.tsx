export { CalendarScreen as default } from '@/components/subscriptions/calendar/CalendarScreen';
