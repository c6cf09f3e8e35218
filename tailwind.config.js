/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // No `dark:` class is used, and NativeWind throws in a browser with the default, `media`.
  darkMode: 'class',
  theme: {
    extend: {
      // src/theme/ThemeProvider.tsx sets the variables.
      colors: {
        background: 'var(--background)',
        surface: 'var(--surface)',
        raised: 'var(--raised)',
        control: 'var(--control)',
        accent: 'var(--accent)',
        danger: 'var(--danger)',
      },
      textColor: {
        primary: 'var(--primary)',
        secondary: 'var(--secondary)',
        tertiary: 'var(--tertiary)',
        accent: 'var(--accentText)',
        'on-accent': 'var(--onAccent)',
      },
      fontFamily: {
        serif: 'InstrumentSerif_400Regular',
        inter: 'Inter_400Regular',
        'inter-medium': 'Inter_500Medium',
        'inter-semibold': 'Inter_600SemiBold',
      },
      borderRadius: { card: '14px', tile: '10px' },
    },
  },
};
