const { LIGHT_COLORS } = require('@fullchair/domain/colors');

module.exports = {
  // Absolute, so that the development entry point can share this file.
  content: [`${__dirname}/src/**/*.{ts,tsx}`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      black: '#000000',
      ...Object.fromEntries(Object.keys(LIGHT_COLORS).map((name) => [name, `var(--${name})`])),
    },

    fontSize: {
      display: ['34px', '40px'],
      title: ['28px', '34px'],
      heading: ['19px', '25px'],
      subheading: ['17px', '22px'],
      control: ['16px', '21px'],
      body: ['15px', '21px'],
      small: ['13px', '18px'],
      caption: ['12px', '16px'],
    },
    extend: {
      // Under `extend`, or NativeWind's own `sans` and `serif` would win on iOS and Android.
      fontFamily: { serif: ['Fraunces'], sans: ['DMSans'], strong: ['DMSansSemiBold'] },
      borderRadius: { card: '20px', control: '16px', chip: '12px' },
      maxWidth: { column: '520px' },
    },
  },
};
