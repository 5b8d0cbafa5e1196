import type { DeviceType } from '../api/types';

type Instruction = { title: string; subtitle: string };

type PairingText = {
  purpose: string;
  instructions: [Instruction, Instruction];
  nameSuggestions: string[];
};

const HOLD_PAIRING_BUTTON = {
  title: 'Hold its pairing button',
  subtitle: 'Until the light blinks',
};

const HOLD_PANEL_BUTTON = {
  title: 'Hold the pairing button on its panel',
  subtitle: 'Until the display blinks',
};

export const PAIRING_TEXT: Record<DeviceType, PairingText> = {
  valve: {
    purpose: 'Measures flow and shuts off the water',
    instructions: [
      { title: 'Plug the valve in', subtitle: 'Wait for its motor to stop' },
      HOLD_PAIRING_BUTTON,
    ],
    nameSuggestions: ['Main valve', 'Basement valve', 'Garage valve'],
  },
  leak_detector: {
    purpose: 'Senses water on the floor',
    instructions: [
      { title: 'Bring it near the hub', subtitle: 'In the same room' },
      HOLD_PAIRING_BUTTON,
    ],
    nameSuggestions: [
      'Kitchen sink',
      'Laundry room',
      'Water heater',
      'Bathroom',
      'Basement',
    ],
  },
  softener: {
    purpose: 'Takes the hardness out of your water',
    instructions: [
      {
        title: 'Turn the softener on',
        subtitle: 'It must not be regenerating',
      },
      HOLD_PANEL_BUTTON,
    ],
    nameSuggestions: ['Softener', 'Basement softener', 'Garage softener'],
  },
  filter: {
    purpose: 'Takes out iron, sediment or chlorine',
    instructions: [
      { title: 'Turn the filter on', subtitle: 'It must not be backwashing' },
      HOLD_PANEL_BUTTON,
    ],
    nameSuggestions: ['Iron filter', 'Carbon filter', 'Sediment filter'],
  },
  pump_controller: {
    purpose: 'Runs a well, booster or sump pump',
    instructions: [
      {
        title: 'Turn the controller on',
        subtitle: 'Its power light is steady',
      },
      HOLD_PAIRING_BUTTON,
    ],
    nameSuggestions: ['Well pump', 'Booster pump', 'Sump pump'],
  },
};
