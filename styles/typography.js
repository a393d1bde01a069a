// Android ignores `fontWeight` on a custom font, so each weight is its own family.
export const fonts = {
  medium: 'Montserrat_500Medium',
  semiBold: 'Montserrat_600SemiBold',
  bold: 'Montserrat_700Bold',
};

export const typography = {
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 24 },
  subheading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  control: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 15 },
};
