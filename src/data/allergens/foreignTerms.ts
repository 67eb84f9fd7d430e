import type { TermSet } from './termSet';

/**
 * Terms that are matched inside a longer word, because their language joins words: "Weizenmehl",
 * "小麦粉". None of them is a part of an English food word.
 */
export const COMPOUND_PARTS = `milch molke sahne saure melk kaas zuur mjolk erdnuss pinda jordnot
  haselnuss walnuss paranuss mandel pistazie hasselnot hazelnoot weizen gerste roggen dinkel hafer
  tarwe hvede vehna soja eigelb eiklar vollei huhnerei fisch lachs garnele 牛奶 奶粉 乳粉 牛乳 花生 杏仁
  核桃 腰果 小麦 大豆 鸡蛋 虾 芝麻 นมผง นมโค นมสด ถั่วลิสง มะม่วงหิมพานต์ สาลี ถั่วเหลือง ไข่ไก่ กุ้ง`;

/** The most frequent allergen words of labels in other languages, by allergen id. */
export const FOREIGN_TERMS = {
  milk: {
    ingredients: `lait, lactoserum, beurre, fromage, leche, mantequilla, lactosa, leite,
      queijo, manteiga, formaggio, lattosio, milch, molke, sahne, rahm, kase, laktose,
      joghurt, melk, kaas, slagroom, roomboter, mjolk, mælk, maito, mleko, mleka, mleczne,
      laktoza, smetana, smietana, serwatka, syrovatka, lapte, молоко, мляко, 牛奶, 奶粉, 乳粉, 牛乳,
      นมผง, นมโค, นมสด`,
    lookAlikes: `beurre de cacao|karite|cacahuete, lait|leche|leite de coco|soja,
      kokos|hafer|soja|mandel milch|melk, milch saure, melk zuur`,
  },
  peanut: {
    ingredients: `arachide, arachidi, cacahuete, cacahuate, amendoim, erdnuss, pinda, jordnot,
      arasidy, arachidowe, orzeszki ziemne, арахис, фъстъци, 花生, ถั่วลิสง`,
  },
  tree_nuts: {
    ingredients: `amande, noisette, noix, cajou, pistache, fruits a coque, almendra, avellana,
      nuez, nueces, anacardo, pistacho, frutos de cascara, amendoa, avela, mandorle, nocciole,
      noci, anacardi, pistacchi, frutta a guscio, mandel, haselnuss, walnuss, paranuss,
      pistazie, nusse, schalenfruchte, hazelnoot, hazelnoten, walnoten, noten, hasselnot,
      migdaly, orzechy, mandle, orechy, миндаль, фундук, орехи, бадеми, лешници, 杏仁, 核桃, 腰果,
      มะม่วงหิมพานต์`,
    lookAlikes: `noix de coco|muscade, noix muscade, nuez moscada, nuez de coco, erd mandel`,
  },
  gluten: {
    ingredients: `ble, froment, orge, seigle, epeautre, trigo, cebada, centeno, cevada,
      frumento, glutine, grano duro|tenero, segale, weizen, gerste, roggen, dinkel, tarwe,
      gerst, rogge, vete, vetemjol, hvede, vehna, pszenna, pszenny, pszenicy, jeczmienny,
      psenicna, psenicny, grau, пшеничная, пшенично, 小麦, สาลี`,
    lookAlikes: `buch weizen, senza glutine, pasta de|di cacao|tomate|nocciole,
      farina di ceci|lenticchie|mais|riso`,
  },
  soy: {
    ingredients: `soja, soia, sojowy, sojowa, sojowe, sojovy, sojova, соя, соевый, соев, 大豆,
      ถั่วเหลือง`,
  },
  egg: {
    ingredients: `oeuf, huevo, ovo, uova, uovo, ei, eier, eigelb, eiklar, vollei, huhnerei,
      eieren, eigeel, agg, æg, jaja, jaj, jajka, vejce, vajecny, oua, яйца, 鸡蛋, ไข่ไก่`,
  },
  fish: {
    ingredients: `poisson, thon, saumon, anchois, cabillaud, maquereau, pescado, atun,
      caballa, merluza, bacalao, anchoa, peixe, atum, pesce, tonno, acciughe, fisch, lachs,
      hering, tonijn, zalm, fisk, ryba, ryby, рыба, риба`,
    lookAlikes: 'fisch er',
  },
  shellfish: {
    ingredients: `crustace, mollusque, crevette, moule, crustaceo, molusco, gamba, camaron,
      camarones, camarao, crostacei, molluschi, gamberi, gamberetti, garnele, krebstiere,
      weichtiere, garnalen, schaaldieren, krewetki, креветки, 虾, กุ้ง`,
  },
  sesame: {
    ingredients: `sesamo, ajonjoli, gergelim, sesam, sesamol, sesamsamen, sesamsaat,
      sesamzaad, sezam, sezamu, кунжут, сусам, 芝麻`,
  },
} satisfies Record<string, TermSet>;
