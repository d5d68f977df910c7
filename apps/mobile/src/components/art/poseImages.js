import BirdDog from '../../../assets/poses/bird-dog.svg';
import Boat from '../../../assets/poses/boat.svg';
import Bridge from '../../../assets/poses/bridge.svg';
import Butterfly from '../../../assets/poses/butterfly.svg';
import Cat from '../../../assets/poses/cat.svg';
import Chair from '../../../assets/poses/chair.svg';
import Child from '../../../assets/poses/child.svg';
import Cobra from '../../../assets/poses/cobra.svg';
import ConstructiveRest from '../../../assets/poses/constructive-rest.svg';
import Cow from '../../../assets/poses/cow.svg';
import DeepSquat from '../../../assets/poses/deep-squat.svg';
import DownwardDog from '../../../assets/poses/downward-dog.svg';
import EasySeat from '../../../assets/poses/easy-seat.svg';
import FinalRest from '../../../assets/poses/final-rest.svg';
import ForwardFold from '../../../assets/poses/forward-fold.svg';
import Goddess from '../../../assets/poses/goddess.svg';
import HalfLift from '../../../assets/poses/half-lift.svg';
import HandOnBelly from '../../../assets/poses/hand-on-belly.svg';
import HandsAtHeart from '../../../assets/poses/hands-at-heart.svg';
import HappyBaby from '../../../assets/poses/happy-baby.svg';
import KneesToChest from '../../../assets/poses/knees-to-chest.svg';
import LegsUpTheWall from '../../../assets/poses/legs-up-the-wall.svg';
import LowLunge from '../../../assets/poses/low-lunge.svg';
import Mountain from '../../../assets/poses/mountain.svg';
import NeckRelease from '../../../assets/poses/neck-release.svg';
import Pigeon from '../../../assets/poses/pigeon.svg';
import Plank from '../../../assets/poses/plank.svg';
import Puppy from '../../../assets/poses/puppy.svg';
import ReverseWarrior from '../../../assets/poses/reverse-warrior.svg';
import SeatedForwardFold from '../../../assets/poses/seated-forward-fold.svg';
import SeatedSideBend from '../../../assets/poses/seated-side-bend.svg';
import SeatedTwist from '../../../assets/poses/seated-twist.svg';
import Sphinx from '../../../assets/poses/sphinx.svg';
import Tabletop from '../../../assets/poses/tabletop.svg';
import Tree from '../../../assets/poses/tree.svg';
import Triangle from '../../../assets/poses/triangle.svg';
import UpwardReach from '../../../assets/poses/upward-reach.svg';
import WarriorOne from '../../../assets/poses/warrior-one.svg';
import WarriorTwo from '../../../assets/poses/warrior-two.svg';

/** Each file's viewBox is cropped to its figure, with the floor along the bottom edge. */
export const POSE_IMAGES = {
  'bird-dog': BirdDog,
  boat: Boat,
  bridge: Bridge,
  butterfly: Butterfly,
  cat: Cat,
  chair: Chair,
  child: Child,
  cobra: Cobra,
  'constructive-rest': ConstructiveRest,
  cow: Cow,
  'deep-squat': DeepSquat,
  'downward-dog': DownwardDog,
  'easy-seat': EasySeat,
  'final-rest': FinalRest,
  'forward-fold': ForwardFold,
  goddess: Goddess,
  'half-lift': HalfLift,
  'hand-on-belly': HandOnBelly,
  'hands-at-heart': HandsAtHeart,
  'happy-baby': HappyBaby,
  'knees-to-chest': KneesToChest,
  'legs-up-the-wall': LegsUpTheWall,
  'low-lunge': LowLunge,
  mountain: Mountain,
  'neck-release': NeckRelease,
  pigeon: Pigeon,
  plank: Plank,
  puppy: Puppy,
  'reverse-warrior': ReverseWarrior,
  'seated-forward-fold': SeatedForwardFold,
  'seated-side-bend': SeatedSideBend,
  'seated-twist': SeatedTwist,
  sphinx: Sphinx,
  tabletop: Tabletop,
  tree: Tree,
  triangle: Triangle,
  'upward-reach': UpwardReach,
  'warrior-one': WarriorOne,
  'warrior-two': WarriorTwo,
};

export const POSE_NAMES = Object.keys(POSE_IMAGES);
