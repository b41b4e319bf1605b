// Every app's definition. The phone app bundles this, so it imports no view and no source.
import { addressApps } from './addressApps';
import allergenTable from './allergen_table/app';
import announcement from './announcement/app';
import celebrations from './celebrations/app';
import clock from './clock/app';
import type { AppDefinition } from './contract';
import countdown from './countdown/app';
import dailySpecial from './daily_special/app';
import daysSince from './days_since/app';
import directory from './directory/app';
import goalMeter from './goal_meter/app';
import guestWifi from './guest_wifi/app';
import menuBoard from './menu_board/app';
import nowServing from './now_serving/app';
import onDuty from './on_duty/app';
import openingHours from './opening_hours/app';
import ordersReady from './orders_ready/app';
import prayerTimes from './prayer_times/app';
import priceOffer from './price_offer/app';
import publicHolidays from './public_holidays/app';
import qrCode from './qr_code/app';
import quiz from './quiz/app';
import safetySteps from './safety_steps/app';
import sunMoon from './sun_moon/app';
import testimonials from './testimonials/app';
import ticker from './ticker/app';
import waitTimes from './wait_times/app';
import welcomeBoard from './welcome_board/app';
import worldClocks from './world_clocks/app';

export const catalogue: AppDefinition[] = [
  announcement,
  ticker,
  qrCode,
  testimonials,
  quiz,
  clock,
  worldClocks,
  countdown,
  sunMoon,
  prayerTimes,
  publicHolidays,
  menuBoard,
  dailySpecial,
  priceOffer,
  openingHours,
  allergenTable,
  ordersReady,
  welcomeBoard,
  directory,
  guestWifi,
  nowServing,
  waitTimes,
  onDuty,
  celebrations,
  goalMeter,
  daysSince,
  safetySteps,
  ...addressApps,
];

export function findApp(key: string): AppDefinition | undefined {
  return catalogue.find((app) => app.key === key);
}
