// Synthesises assets/sounds: one seamless loop per phase, and the bell. Needs ffmpeg on PATH.
import { spawnSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../assets/sounds/', import.meta.url));
// 60 s at 32 kHz is exactly 1,875 AAC frames, so the encoder appends no padding to a loop.
const SAMPLE_RATE = 32000;
const LOOP_SEC = 60;
const LOOP_LUFS = -24;
const BELL_SEC = 9;
const BELL_LUFS = -25;
const TAU = 2 * Math.PI;

// MIDI note numbers from D3 to D5. Every chord contains D, the pitch of the bell.
const CHORDS = {
  menstrual: [50, 54, 59, 61, 62, 66, 71], // B minor add9 over D
  follicular: [50, 57, 62, 64, 66, 69, 74], // D add9
  ovulatory: [55, 59, 62, 67, 69, 71, 74], // G add9
  luteal: [52, 55, 59, 62, 64, 66, 71], // E minor 9
};
const DETUNE_CENTS = [-3, 0, 3];
const HARMONIC_COUNT = 4;
const NOISE_GAIN = 0.9;
const SEAM_SAMPLE_COUNT = 32;

const BELL_HZ = 293.66;
const BELL_PARTIALS = [
  { ratio: 1, gain: 1, decaySec: 16, beatHz: 0.7 },
  { ratio: 2.77, gain: 0.6, decaySec: 11, beatHz: 1.9 },
  { ratio: 5.17, gain: 0.28, decaySec: 6.5, beatHz: 3.6 },
  { ratio: 8.13, gain: 0.11, decaySec: 3.5, beatHz: 6 },
];
const BELL_ATTACK_SEC = 0.012;
const BELL_RELEASE_SEC = 3;

/** A Park–Miller generator, so that every run produces the same samples. */
function createRandom(seed) {
  let state = seed;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}

function createChannels(durationSec) {
  return [0, 1].map(() => new Float32Array(durationSec * SAMPLE_RATE));
}

/** Mixes `getSample(timeSec)` into both channels. `pan` runs from 0 (left) to 1 (right). */
function mixSignal([left, right], pan, getSample) {
  const leftGain = Math.cos((pan * Math.PI) / 2);
  const rightGain = Math.sin((pan * Math.PI) / 2);
  for (let index = 0; index < left.length; index += 1) {
    const sample = getSample(index / SAMPLE_RATE);
    left[index] += sample * leftGain;
    right[index] += sample * rightGain;
  }
}

/** Returns a gain envelope with a whole number of periods in the loop. */
function createSwell(getRandom) {
  const frequencyHz = (1 + Math.floor(getRandom() * 4)) / LOOP_SEC;
  const phaseOffset = getRandom() * TAU;
  return timeSec => 0.6 + 0.4 * Math.sin(TAU * frequencyHz * timeSec + phaseOffset);
}

function mixNote(channels, midiNote, getRandom) {
  const getSwell = createSwell(getRandom);
  const noteGain = 2 ** ((50 - midiNote) / 24);
  for (const cents of DETUNE_CENTS) {
    const exactHz = 440 * 2 ** ((midiNote - 69 + cents / 100) / 12);
    // A whole number of periods in the loop leaves no discontinuity at the seam.
    const frequencyHz = Math.round(exactHz * LOOP_SEC) / LOOP_SEC;
    const pan = 0.2 + 0.6 * getRandom();
    for (let harmonic = 1; harmonic <= HARMONIC_COUNT; harmonic += 1) {
      const gain = noteGain / harmonic ** 2.2;
      const phaseOffset = getRandom() * TAU;
      mixSignal(
        channels,
        pan,
        timeSec =>
          gain * getSwell(timeSec) * Math.sin(TAU * frequencyHz * harmonic * timeSec + phaseOffset)
      );
    }
  }
}

function mixFilteredNoise(channel, getRandom) {
  const getSwell = createSwell(getRandom);
  const noise = Float32Array.from(channel, () => getRandom() * 2 - 1);
  let firstPole = 0;
  let secondPole = 0;
  // The first pass only primes the low-pass filter with the state that it has at the seam.
  for (const gain of [0, NOISE_GAIN]) {
    noise.forEach((sample, index) => {
      firstPole += 0.08 * (sample - firstPole);
      secondPole += 0.08 * (firstPole - secondPole);
      channel[index] += gain * secondPole * getSwell(index / SAMPLE_RATE);
    });
  }
}

/** The AAC encoder assumes silence around a file, so a loop that starts on a peak would click. */
function rotateToQuietestPoint(channels) {
  const [left, right] = channels;
  let quietestIndex = 0;
  let lowestEnergy = Infinity;
  for (let start = 0; start + SEAM_SAMPLE_COUNT <= left.length; start += 1) {
    let energy = 0;
    for (let index = start; index < start + SEAM_SAMPLE_COUNT; index += 1) {
      energy += left[index] ** 2 + right[index] ** 2;
    }
    if (energy < lowestEnergy) {
      lowestEnergy = energy;
      quietestIndex = start + SEAM_SAMPLE_COUNT / 2;
    }
  }
  return channels.map(channel =>
    channel.map((_, index) => channel[(index + quietestIndex) % channel.length])
  );
}

function synthesiseLoop(chord, seed) {
  const getRandom = createRandom(seed);
  const channels = createChannels(LOOP_SEC);
  chord.forEach(midiNote => mixNote(channels, midiNote, getRandom));
  channels.forEach(channel => mixFilteredNoise(channel, getRandom));
  return rotateToQuietestPoint(channels);
}

function synthesiseBell() {
  const channels = createChannels(BELL_SEC);
  for (const { ratio, gain, decaySec, beatHz } of BELL_PARTIALS) {
    // `decaySec` is the time to fall by 60 dB.
    const getEnvelope = timeSec =>
      gain *
      1000 ** (-timeSec / decaySec) *
      Math.min(1, timeSec / BELL_ATTACK_SEC, (BELL_SEC - timeSec) / BELL_RELEASE_SEC);
    const frequencyHz = BELL_HZ * ratio;
    mixSignal(channels, 0.3, time => getEnvelope(time) * Math.sin(TAU * frequencyHz * time));
    mixSignal(
      channels,
      0.7,
      time => 0.6 * getEnvelope(time) * Math.sin(TAU * (frequencyHz + beatHz) * time)
    );
  }
  return channels;
}

/** Pipes `channels` through ffmpeg with `outputArguments` and returns its log. */
function runFfmpeg(channels, outputArguments) {
  const samples = Float32Array.from(
    { length: channels[0].length * 2 },
    (_, index) => channels[index % 2][index >> 1]
  );
  const inputArguments = ['-f', 'f32le', '-ar', String(SAMPLE_RATE), '-ac', '2', '-i', '-'];
  const result = spawnSync('ffmpeg', ['-y', '-nostats', ...inputArguments, ...outputArguments], {
    input: Buffer.from(samples.buffer),
  });
  if (result.status !== 0) {
    throw new Error(`ffmpeg failed: ${result.stderr ?? result.error.message}`);
  }
  return result.stderr.toString();
}

function writeSound(name, channels, targetLufs) {
  const loudnessLog = runFfmpeg(channels, ['-af', 'ebur128=framelog=verbose', '-f', 'null', '-']);
  const measuredLufs = Number(loudnessLog.match(/I:\s+(-?[\d.]+) LUFS/)[1]);
  const outputPath = `${OUTPUT_DIRECTORY}${name}.m4a`;
  runFfmpeg(channels, [
    ...['-af', `volume=${targetLufs - measuredLufs}dB`],
    ...['-c:a', 'aac', '-b:a', '64k', '-movflags', '+faststart', '-bitexact', outputPath],
  ]);
  console.log(`${name}.m4a: ${statSync(outputPath).size} bytes`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
Object.entries(CHORDS).forEach(([phase, chord], index) => {
  writeSound(phase, synthesiseLoop(chord, 1000003 * (index + 1)), LOOP_LUFS);
});
writeSound('bell', synthesiseBell(), BELL_LUFS);
