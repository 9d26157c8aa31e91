import type { places as turkish } from '../tr/places';

export const places: typeof turkish = {
  city: 'City',
  cities: { mecca: 'Mecca', medina: 'Medina' },
  distanceFrom: {
    you: '{{distance}} from you',
    mecca: '{{distance}} from the Kaaba',
    medina: '{{distance}} from Masjid an-Nabawi',
  },
  sections: { about: 'About', visit: 'What to do here', advice: 'Before you go' },
  location: 'Location',
  map: '{{name}} on the map',
  showDriver: 'You can show a driver its Arabic name',
  straightLine: "Distances are in a straight line. Directions open in your phone's maps app.",
  directions: 'Directions',
  photo: '{{name}}, photograph',
  drawing: '{{name}}, drawing',
  credit: 'Photo: {{author}}, {{licence}} (resized and cropped)',
  begin: 'Begin with Masjid al-Haram',
  lastViewed: 'Last viewed: {{name}}',
  missing: {
    title: 'This place was not found',
    message: 'The link may be out of date. Choose the place from the list.',
    action: 'All places',
  },
};
