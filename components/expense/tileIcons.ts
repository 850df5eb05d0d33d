import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import BookOpen from 'lucide-react-native/icons/book-open';
import Building from 'lucide-react-native/icons/building';
import Bus from 'lucide-react-native/icons/bus';
import Car from 'lucide-react-native/icons/car';
import CarFront from 'lucide-react-native/icons/car-front';
import CardSim from 'lucide-react-native/icons/card-sim';
import Code from 'lucide-react-native/icons/code';
import Droplet from 'lucide-react-native/icons/droplet';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import FireExtinguisher from 'lucide-react-native/icons/fire-extinguisher';
import Flame from 'lucide-react-native/icons/flame';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Heater from 'lucide-react-native/icons/heater';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import Newspaper from 'lucide-react-native/icons/newspaper';
import PawPrint from 'lucide-react-native/icons/paw-print';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Repeat from 'lucide-react-native/icons/repeat';
import Ribbon from 'lucide-react-native/icons/ribbon';
import Sailboat from 'lucide-react-native/icons/sailboat';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import School from 'lucide-react-native/icons/school';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Tag from 'lucide-react-native/icons/tag';
import Toothbrush from 'lucide-react-native/icons/toothbrush';
import Tv from 'lucide-react-native/icons/tv';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Users from 'lucide-react-native/icons/users';
import Wifi from 'lucide-react-native/icons/wifi';
import Zap from 'lucide-react-native/icons/zap';

/** The icons that a mark of type `icon` can name. */
export const TILE_ICONS: Record<string, LucideIcon> = {
  baby: Baby,
  'book-open': BookOpen,
  building: Building,
  bus: Bus,
  car: Car,
  'car-front': CarFront,
  'card-sim': CardSim,
  code: Code,
  droplet: Droplet,
  dumbbell: Dumbbell,
  'fire-extinguisher': FireExtinguisher,
  flame: Flame,
  'gamepad-2': Gamepad2,
  'graduation-cap': GraduationCap,
  'hand-coins': HandCoins,
  'hand-heart': HandHeart,
  'heart-pulse': HeartPulse,
  heater: Heater,
  house: House,
  'key-round': KeyRound,
  landmark: Landmark,
  newspaper: Newspaper,
  'paw-print': PawPrint,
  'piggy-bank': PiggyBank,
  'receipt-text': ReceiptText,
  repeat: Repeat,
  ribbon: Ribbon,
  sailboat: Sailboat,
  'satellite-dish': SatelliteDish,
  school: School,
  'shield-plus': ShieldPlus,
  smartphone: Smartphone,
  sparkles: Sparkles,
  'square-parking': SquareParking,
  stethoscope: Stethoscope,
  tag: Tag,
  toothbrush: Toothbrush,
  tv: Tv,
  umbrella: Umbrella,
  users: Users,
  wifi: Wifi,
  zap: Zap,
};
