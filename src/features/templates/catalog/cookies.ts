import type { RecipeTemplate } from '../recipeTemplate';

export const COOKIE_TEMPLATES: RecipeTemplate[] = [
  {
    id: 'butter_cookie',
    productType: 'cookie',
    yieldCount: 80,
    weightsG: {
      all_purpose_flour: 500,
      unsalted_butter: 350,
      icing_sugar: 180,
      whole_egg: 50,
      whole_milk_powder: 20,
      vanilla_extract: 5,
      salt: 3,
    },
    en: {
      name: 'Butter cookie',
      summary: 'Crisp piped cookies that keep well',
      steps: [
        'Beat the soft butter, icing sugar and salt until pale: 3–4 minutes.',
        'Beat in the egg and vanilla.',
        'Sift in the flour and milk powder, and mix only until no flour shows.',
        'Pipe equal rings, 3 cm apart. Chill for 15 minutes so that they keep their shape.',
        'Bake at 165 °C for 15–18 minutes, until the edges are golden.',
        'Cool fully and seal in an airtight box straight away.',
      ],
    },
    my: {
      name: 'ထောပတ်ကွတ်ကီး',
      summary: 'ကြွပ်ရွပြီး အထားခံသော ကွတ်ကီး',
      steps: [
        'ထောပတ်ပျော့၊ သကြားမှုန့်နှင့် ဆားကို အရောင်ဖျော့သည်အထိ 3–4 မိနစ် ခေါက်ပါ။',
        'ကြက်ဥနှင့် ဗနီလာ ထည့်ခေါက်ပါ။',
        'ဂျုံနှင့် နို့မှုန့်ကို ဆန်ခါချထည့်ပြီး ဂျုံမှုန့် မမြင်ရရုံသာ ရောပါ။',
        'အရွယ်ညီအောင် 3 cm ခြား၍ အကွင်းလိုက် ညှစ်ချပါ။ ပုံမပျက်စေရန် 15 မိနစ် အအေးခံပါ။',
        '165 °C တွင် အနား ရွှေရောင်သန်းသည်အထိ 15–18 မိနစ် ဖုတ်ပါ။',
        'လုံးဝ အေးလျှင် လေလုံဘူးထဲ ချက်ချင်း ထည့်ပါ။',
      ],
    },
  },
];
