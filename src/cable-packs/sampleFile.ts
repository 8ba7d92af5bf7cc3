/** The pack file that the app shows as a model of the format. */
export const SAMPLE_FILE = `{
  "name": "Site cables",
  "sourceNote": "Datasheet",
  "conductors": [{
    "sizeLabel": "1/0",
    "sizeSystem": "AWG",
    "material": "Cu",
    "resistanceOhmPerKm": 0.39,
    "reactanceOhmPerKm": 0.14,
    "ampacityA": 150
  }]
}`;
