// Metro selects this profile for Hermes by itself. Naming it gives Jest the phones' transforms too.
module.exports = {
  presets: [['babel-preset-expo', { unstable_transformProfile: 'hermes-stable' }]],
};
