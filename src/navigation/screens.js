/** @import { ComponentType } from 'react' */
/** @import { Routes } from '../shared/types.js' */
import { AddCardScreen } from '../screens/AddCardScreen.js';
import { AddressSearchScreen } from '../screens/addressSearch/AddressSearchScreen.js';
import { BillingScreen } from '../screens/billing/BillingScreen.js';
import { ReceiptDetailsScreen } from '../screens/billing/ReceiptDetailsScreen.js';
import { ChangeEmailScreen } from '../screens/changeEmail/ChangeEmailScreen.js';
import { ConfirmEmailScreen } from '../screens/changeEmail/ConfirmEmailScreen.js';
import { ConfirmScreen } from '../screens/confirm/ConfirmScreen.js';
import { DataDeletionScreen } from '../screens/DataDeletionScreen.js';
import { EditRideScreen } from '../screens/editRide/EditRideScreen.js';
import { HelpScreen } from '../screens/help/HelpScreen.js';
import { HomeScreen } from '../screens/home/HomeScreen.js';
import { LanguageScreen } from '../screens/LanguageScreen.js';
import { MessagesScreen } from '../screens/messages/MessagesScreen.js';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen.js';
import { PasskeysScreen } from '../screens/passkeys/PasskeysScreen.js';
import { PaymentMethodsScreen } from '../screens/paymentMethods/PaymentMethodsScreen.js';
import { ProfileScreen } from '../screens/profile/ProfileScreen.js';
import { ProfileSetupScreen } from '../screens/ProfileSetupScreen.js';
import { ReceiptScreen } from '../screens/ReceiptScreen.js';
import { RideStatusScreen } from '../screens/rideStatus/RideStatusScreen.js';
import { SavedPlacesScreen } from '../screens/savedPlaces/SavedPlacesScreen.js';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen.js';
import { CodeScreen } from '../screens/signIn/CodeScreen.js';
import { SignInScreen } from '../screens/signIn/SignInScreen.js';
import { StatementsScreen } from '../screens/statements/StatementsScreen.js';
import { ReservationsTabs } from './ReservationsTabs.js';

/**
 * @typedef {'signedOut' | 'setup' | 'ready'} Stage
 *
 * @typedef {object} Entry
 * @property {Stage} stage The first screen listed for a stage is the one it opens on.
 * @property {string} path All but Home's begin with `app/`, which keeps them clear of the API's.
 * @property {() => ComponentType<any>} load Leaves the screen's code unrun until it is first opened.
 * @property {keyof Routes} [above] The screen that Back leads to when this one was opened by its URL.
 * @property {(params: Record<string, unknown>) => boolean} [opensWith] Whether its URL is enough to open it.
 * @property {Record<string, string>} [tabs]
 */

/** A draft lives in memory, so after a reload a screen that works on one gives way to the one above it. */
const needsDraft = () => false;

/** @type {Entry['opensWith']} */
const hasEmail = ({ email }) => typeof email === 'string';

/** @type {Record<keyof Routes, Entry>} */
export const SCREENS = {
  SignIn: { stage: 'signedOut', path: 'app/sign-in', load: () => SignInScreen },
  SignInCode: {
    stage: 'signedOut',
    path: 'app/sign-in/code',
    load: () => CodeScreen,
    above: 'SignIn',
    opensWith: hasEmail,
  },
  // Under a name of its own, so that signing in or out leaves it as it does any other screen.
  SignInHelp: { stage: 'signedOut', path: 'app/sign-in/help', load: () => HelpScreen, above: 'SignIn' },
  ProfileSetup: { stage: 'setup', path: 'app/welcome', load: () => ProfileSetupScreen },
  Home: { stage: 'ready', path: '', load: () => HomeScreen },
  AddressSearch: {
    stage: 'ready',
    path: 'app/search',
    load: () => AddressSearchScreen,
    above: 'Home',
    opensWith: ({ draft, end }) =>
      draft ? draft === 'booking' && (end === 'pickup' || end === 'dropoff') : !end,
  },
  Schedule: {
    stage: 'ready',
    path: 'app/schedule',
    load: () => ScheduleScreen,
    above: 'Home',
    opensWith: needsDraft,
  },
  Confirm: {
    stage: 'ready',
    path: 'app/confirm',
    load: () => ConfirmScreen,
    above: 'Home',
    opensWith: needsDraft,
  },
  Reservations: {
    stage: 'ready',
    path: 'app/reservations',
    load: () => ReservationsTabs,
    above: 'Home',
    tabs: { Upcoming: 'upcoming', Past: 'past' },
  },
  RideStatus: { stage: 'ready', path: 'app/rides/:id', load: () => RideStatusScreen, above: 'Home' },
  EditRide: { stage: 'ready', path: 'app/rides/:id/edit', load: () => EditRideScreen, above: 'RideStatus' },
  Messages: {
    stage: 'ready',
    path: 'app/rides/:id/messages',
    load: () => MessagesScreen,
    above: 'RideStatus',
  },
  Receipt: { stage: 'ready', path: 'app/rides/:id/receipt', load: () => ReceiptScreen, above: 'Home' },
  ReceiptDetails: {
    stage: 'ready',
    path: 'app/rides/:id/receipt/details',
    load: () => ReceiptDetailsScreen,
    above: 'Receipt',
  },
  Statements: { stage: 'ready', path: 'app/statements', load: () => StatementsScreen, above: 'Reservations' },
  Profile: { stage: 'ready', path: 'app/profile', load: () => ProfileScreen, above: 'Home' },
  PaymentMethods: { stage: 'ready', path: 'app/cards', load: () => PaymentMethodsScreen, above: 'Profile' },
  AddCard: {
    stage: 'ready',
    path: 'app/cards/new',
    load: () => AddCardScreen,
    above: 'PaymentMethods',
    opensWith: (params) => Object.keys(params).length === 0,
  },
  Billing: { stage: 'ready', path: 'app/billing', load: () => BillingScreen, above: 'Profile' },
  SavedPlaces: { stage: 'ready', path: 'app/places', load: () => SavedPlacesScreen, above: 'Profile' },
  Notifications: {
    stage: 'ready',
    path: 'app/notifications',
    load: () => NotificationsScreen,
    above: 'Profile',
  },
  Language: { stage: 'ready', path: 'app/language', load: () => LanguageScreen, above: 'Profile' },
  ChangeEmail: { stage: 'ready', path: 'app/email', load: () => ChangeEmailScreen, above: 'Profile' },
  ConfirmEmail: {
    stage: 'ready',
    path: 'app/email/code',
    load: () => ConfirmEmailScreen,
    above: 'ChangeEmail',
    opensWith: (params) => hasEmail(params) && typeof params.keep === 'string',
  },
  Passkeys: { stage: 'ready', path: 'app/passkeys', load: () => PasskeysScreen, above: 'Profile' },
  Help: { stage: 'ready', path: 'app/help/:id?', load: () => HelpScreen, above: 'Home' },
  DataDeletion: { stage: 'ready', path: 'app/deletion', load: () => DataDeletionScreen, above: 'Profile' },
};

export const SCREEN_NAMES = /** @type {(keyof Routes)[]} */ (Object.keys(SCREENS));
