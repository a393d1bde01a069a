module.exports = {
  name: 'Floorspot',
  slug: 'floorspot-preview',
  platforms: ['web'],
  web: { output: 'single' },
};
