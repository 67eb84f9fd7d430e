// The notation is described in ./index.ts.
export const MEATS = `
Chicken breast * | poultry-leg | chicken, poultry, chicken breast fillet, chicken fillet, chicken cutlet, chicken tenderloin
  cooked | 05064 | 1 breast=140, cup=140, slice=28, piece=85
  grilled | 05747 | 1 breast=140, cup=140, slice=28, piece=85
  fried | 05063 | 1 breast=140, cup=140, slice=28, piece=85
  raw | 05062 | 1 breast=190, half=170, cup=160, piece=115

Chicken pieces | poultry-leg | chicken meat, chicken parts, skinless whole chicken
  cooked | 05013 | 120 g, cup=140, piece=100, chicken=658
  raw | 05011 | 120 g, cup=140, piece=100, chicken=658

Tinned chicken | canned-food | can chicken
  - | 05311 | 85 g, can=125, cup=205

Chicken thigh * | poultry-leg | chicken thigh fillet
  cooked | 05098 | 2 thigh=70, cup=140
  raw | 05096 | 2 thigh=100, cup=160

Chicken thigh with skin | poultry-leg | skin-on chicken thigh
  cooked | 05094 | 1 thigh=137
  raw | 05091 | 1 thigh=193

Chicken breast with skin | poultry-leg | skin-on chicken breast
  cooked | 05060 | 1 breast=170
  raw | 05057 | 1 breast=170

Chicken drumstick | poultry-leg | drumstick
  cooked | 05069 | 1 drumstick=96
  raw | 05066 | 1 drumstick=133

Skinless chicken drumstick | poultry-leg
  cooked | 05073 | 1 drumstick=96
  raw | 05071 | 1 drumstick=130

Chicken leg | poultry-leg | chicken quarter, chicken leg quarter
  cooked | 05078 | 1 leg=258
  raw | 05075 | 1 leg=344

Chicken wings | poultry-leg | wings
  cooked | 05103 | 4 wing=34
  raw | 05100 | 4 wing=34

Roast chicken * | poultry-leg | rotisserie chicken
  - | 05009 | 150 g, cup=140, chicken=600

Whole chicken | poultry-leg | chicken with skin, fryer chicken
  cooked | ~05009 | 150 g, cup=140, chicken=920
  raw | 05006 | 150 g, cup=140, chicken=920

Chicken mince | poultry-leg | minced chicken
  cooked | 05333 | 120 g, cup=140
  raw | 05332 | 120 g, cup=140

Chicken liver | poultry-leg
  cooked | 05028 | 85 g, liver=44
  raw | 05027 | 85 g, liver=44

Sliced chicken (deli) | poultry-leg | deli chicken, chicken lunch meat
  - | 07961 | 3 slice=12

Fried chicken | poultry-leg | kfc, southern fried chicken | gluten, milk?, egg?
  - | 05007 | 1 piece=140

Chicken nuggets * | poultry-leg | nuggets, mcnuggets, popcorn chicken | gluten, milk?, egg?, soy?
  - | 21229 | 6 piece=16

Chicken tenders | poultry-leg | chicken fingers, chicken goujons, breaded chicken, crispy chicken | gluten, milk?, egg?
  - | 21401 | 3 piece=30, strip=30

Chicken schnitzel | poultry-leg | chicken katsu, chicken schnitty, schnitty | milk?
  - | 05064:72 + 18079:15 + 01123:5 + 04582:8 | 1 piece=170

Buffalo wings | poultry-leg | hot wings, buffalo chicken wings
  - | 05103:88 + 06168:8 + 01001:4 | 6 wing=32

Barbecue chicken wings | poultry-leg | bbq wings
  - | 05320 | 6 wing=30

Barbecue chicken | poultry-leg
  - | 05013:85 + 06150:15 | 150 g

Cornish hen | poultry-leg | poussin
  cooked | 05308 | 0.5 bird=258
  raw | 05307 | 0.5 bird=336

Duck | poultry-leg | roast duck
  cooked | 05140 | 120 g, cup=140, duck=1268
  raw | 05139 | 120 g, cup=140, duck=1268

Duck breast | poultry-leg
  cooked | 05315 | 1 breast=150
  raw | 05141 | 1 breast=150

Goose | poultry-leg
  cooked | 05147 | 120 g
  raw | 05146 | 120 g

Chicken gizzards | poultry-leg | gizzards
  cooked | 05024 | 120 g, cup=140
  raw | 05023 | 120 g, cup=140

Chicken Kiev | poultry-leg | chicken cordon bleu
  - | 05064:68 + 18079:14 + 01001:12 + 04582:6 | 1 piece=140

Quail | poultry-leg
  cooked | 43282 | 100 g
  raw | 05157 | 100 g, quail=109

Pheasant | poultry-leg
  cooked | 43283 | 120 g, cup=140
  raw | 05153 | 120 g, pheasant=800

Turkey breast * | turkey | turkey cutlet, turkey steak
  cooked | 05220 | 120 g, cup=140, slice=28
  raw | 05219 | 120 g, cup=140, slice=28

Turkey | turkey | roast turkey, turkey meat
  cooked | 05168 | 120 g, cup=140, slice=28
  raw | 05167 | 120 g, cup=140, slice=28

Turkey leg | turkey | turkey drumstick
  cooked | 05194 | 120 g, cup=140, leg=546
  raw | 05193 | 120 g, cup=140, leg=816

Turkey mince | turkey | minced turkey
  cooked | 05306 | 120 g, cup=140
  raw | 05305 | 120 g, cup=140, patty=114

Lean turkey mince | turkey | 93% lean ground turkey
  cooked | 05666 | 120 g, cup=140
  raw | 05665 | 120 g, cup=140

Turkey mince (15% fat) | turkey | 85% lean ground turkey
  cooked | 05669 | 120 g, cup=140
  raw | 05668 | 120 g, cup=140, patty=85

Turkey burger patty | turkey | turkey burger, turkey patty
  - | 05667 | 1 patty=85

Sliced turkey (deli) | turkey | deli turkey, smoked turkey, turkey lunch meat, deli turkey breast
  - | 07081 | 3 slice=15

Turkey bacon | bacon | turkey rashers
  cooked | 07973 | 2 slice=8.1
  raw | 07254 | 2 slice=16

Turkey sausage | hot-dog
  cooked | 07958 | 1 link=57
  raw | 07955 | 1 link=57

Turkey ham | turkey
  - | 42128 | 2 slice=20, cup=138

Turkey meatballs | turkey | chicken meatballs
  - | 05306:84 + 18079:9 + 01129:7 | 4 meatball=28

Beef mince * | cut-of-meat | minced beef, ground meat, hamburger meat, 85% lean ground beef
  cooked | 23570 | 120 g, cup=140
  raw | 23567 | 120 g, cup=140

Lean beef mince (10% fat) | cut-of-meat | lean ground beef, 90% lean ground beef, ground sirloin, lean mince
  cooked | 23565 | 120 g, cup=140
  raw | 23562 | 120 g, cup=140

Extra-lean beef mince (5% fat) | cut-of-meat | extra-lean ground beef, 95% lean ground beef, 5% beef mince
  cooked | 23560 | 120 g, cup=140
  raw | 23557 | 120 g, cup=140

Beef mince (7% fat) | cut-of-meat | 93% lean ground beef
  cooked | 23476 | 120 g, cup=140
  raw | 23472 | 120 g, cup=140

Beef mince (20% fat) | cut-of-meat | 80% lean ground beef, ground chuck
  cooked | 23575 | 120 g, cup=140
  raw | 23572 | 120 g, cup=140

Beef burger patty | cut-of-meat | beef patty, hamburger patty, burger patty
  - | 23573 | 1 patty=85

Beef * | cut-of-meat | meat, red meat
  cooked | 13361 | 120 g, cup=140
  raw | 23482 | 120 g, cup=140

Lean beef | cut-of-meat | round steak, top round, topside, beef round, lean meat, minute steak
  cooked | 13959 | 120 g, cup=140
  raw | 23324 | 120 g, cup=140

Sirloin steak * | cut-of-meat | steak, beef steak, sirloin, rump steak, top sirloin, beef sirloin
  cooked | 13930 | 1 steak=170, cup=140
  raw | 13929 | 1 steak=225, cup=160

Lean sirloin steak | cut-of-meat | lean steak
  cooked | 13454 | 1 steak=170, cup=140
  raw | 23611 | 1 steak=225, cup=160

Ribeye steak | cut-of-meat | ribeye, rib eye, rib eye steak, entrecote
  cooked | 23227 | 1 steak=170, cup=140
  raw | 23230 | 1 steak=225, cup=160

Fillet steak | cut-of-meat | filet mignon, beef tenderloin, beef fillet
  cooked | 13439 | 1 steak=170, cup=140
  raw | 23342 | 1 steak=225, cup=160

Strip steak | cut-of-meat | new york strip, striploin
  cooked | 13445 | 1 steak=170, cup=140
  raw | 23339 | 1 steak=225, cup=160

T-bone steak | cut-of-meat | porterhouse steak, t-bone
  cooked | 23006 | 1 steak=300
  raw | 23005 | 1 steak=300

Flank steak | cut-of-meat | london broil, bavette
  cooked | 13948 | 120 g, cup=140
  raw | 13970 | 120 g, cup=140, steak=188

Skirt steak | cut-of-meat | carne asada, fajita beef
  cooked | 23214 | 120 g, cup=140, steak=254
  raw | 23217 | 120 g, cup=140, steak=382

Stewing beef | cut-of-meat | beef stew meat, stew meat, braising steak, chuck steak, lean chuck roast, lean beef chuck roast, stewing steak
  cooked | 23090 | 120 g, cup=140
  raw | 23093 | 120 g, cup=140

Pot roast | cut-of-meat | chuck roast, beef chuck, beef chuck roast
  cooked | 13373 | 120 g, cup=140
  raw | 13809 | 120 g, cup=140

Roast beef | cut-of-meat
  - | 13399 | 120 g, slice=30, cup=140

Beef joint | cut-of-meat | beef roast, silverside, rump roast
  cooked | ~13399 | 120 g, cup=140
  raw | 13868 | 120 g, cup=140

Prime rib | cut-of-meat | rib roast
  cooked | 13826 | 120 g, cup=140
  raw | 13824 | 120 g, cup=140

Beef brisket | cut-of-meat | brisket
  cooked | 13367 | 120 g, cup=140
  raw | 13803 | 120 g, cup=140

Beef short ribs | cut-of-meat | short ribs, beef ribs
  cooked | 23125 | 120 g, cup=140
  raw | 23128 | 120 g, cup=140

Corned beef | cut-of-meat | salt beef
  cooked | 13347 | 85 g
  canned | 13348 | 85 g, slice=21

Beef liver | cut-of-meat | liver
  cooked | 13327 | 1 slice=81
  raw | 13325 | 85 g

Tripe | cut-of-meat
  cooked | 23640 | 120 g, cup=140
  raw | 13341 | 120 g, cup=140

Oxtail | cut-of-meat
  cooked | ~23125 | 120 g, cup=140
  raw | ~23128 | 120 g, cup=140

Beef kidney | cut-of-meat | kidney
  cooked | 13324 | 120 g, cup=140
  raw | 13323 | 120 g, cup=140

Beef tongue | cut-of-meat | tongue
  cooked | 13340 | 120 g, cup=140
  raw | 13339 | 120 g, cup=140

Veal | cut-of-meat | veal cutlet, veal escalope
  cooked | 17089 | 120 g, cup=140
  raw | 17088 | 120 g, cup=140

Venison | cut-of-meat | deer
  cooked | 17165 | 120 g, cup=140
  raw | 17164 | 120 g, cup=140

Bison | cut-of-meat | buffalo meat
  cooked | 17331 | 120 g, cup=140
  raw | 17330 | 120 g, cup=140, patty=113

Rabbit | cut-of-meat
  cooked | 17178 | 120 g, cup=140
  raw | 17177 | 120 g, cup=140

Goat | cut-of-meat | goat meat
  cooked | 17169 | 120 g, cup=140
  raw | 17168 | 120 g, cup=140

Pork * | cut-of-meat | pork meat
  cooked | 10188 | 120 g, cup=140
  raw | 10187 | 120 g, cup=140

Pork chop * | cut-of-meat | pork loin chop, pork steak, pork cutlet
  cooked | 10064 | 1 chop=145
  raw | 10062 | 1 chop=185

Pork loin | cut-of-meat | roast pork, pork loin roast
  cooked | 10065 | 120 g, cup=140
  raw | 10224 | 120 g, cup=140

Pork tenderloin | cut-of-meat | pork fillet, lean pork
  cooked | 10061 | 120 g, cup=140
  raw | 10060 | 120 g, cup=140

Pork shoulder | cut-of-meat | pork butt, boston butt, carnitas
  cooked | 10081 | 120 g, cup=140
  raw | 10080 | 120 g, cup=140

Pork belly | cut-of-meat
  - | 10005 | 100 g

Pork mince | cut-of-meat | minced pork
  cooked | 10220 | 120 g, cup=140
  raw | 10219 | 120 g, cup=140

Pulled pork | cut-of-meat | barbecue pork
  - | 22972 | 0.5 cup=249

Pork ribs | meat-on-bone | ribs, spare ribs, spareribs
  cooked | 10940 | 4 rib=35, rack=420
  raw | 10088 | 4 rib=35, rack=420

Baby back ribs | meat-on-bone | barbecue ribs
  cooked | 10193 | 4 rib=35, rack=420
  raw | 10192 | 4 rib=35, rack=420

Lamb * | meat-on-bone | mutton
  cooked | 17002 | 120 g, cup=140
  raw | 17001 | 120 g, cup=140

Lamb chop | meat-on-bone | lamb cutlet, rack of lamb
  cooked | 17024 | 2 chop=70
  raw | 17023 | 2 chop=70

Leg of lamb | meat-on-bone | roast lamb
  cooked | 17012 | 120 g, cup=140
  raw | 17011 | 120 g, cup=140

Lamb shoulder | meat-on-bone
  cooked | 17037 | 120 g, cup=140
  raw | 17035 | 120 g, cup=140

Lamb shank | meat-on-bone
  cooked | 17008 | 120 g, cup=140
  raw | 17007 | 120 g, cup=140

Diced lamb | meat-on-bone | stewing lamb, lean lamb
  cooked | 17060 | 120 g, cup=140
  raw | 17059 | 120 g, cup=140

Lamb mince | meat-on-bone | minced lamb
  cooked | 17225 | 120 g, cup=140
  raw | 17224 | 120 g, cup=140

Meatballs | meat-on-bone | beef meatballs, italian meatballs | gluten, egg?, milk?, soy?
  - | 07972 | 4 meatball=28

Meatloaf | meat-on-bone | meat loaf
  - | 23571:78 + 18079:8 + 01129:6 + 11935:8 | 1 slice=110

Bacon * | bacon | streaky bacon, bacon rasher, lardons, pancetta
  cooked | 10860 | 2 slice=8.1, rasher=8.1, strip=8.1, tbsp=7, cup=80
  fried | 10862 | 2 slice=11.5, rasher=11.5, strip=11.5, tbsp=7, cup=80
  raw | 10123 | 2 slice=28, rasher=28, strip=28, cup=150

Bacon bits | bacon
  - | ~10860 | 1 tbsp=7, cup=112

Back bacon | bacon | canadian bacon
  cooked | 10998 | 2 slice=25, rasher=25
  raw | 10130 | 2 slice=25, rasher=25

Ham * | bacon | deli ham, lunch meat, cold cuts, deli meat
  - | 07029 | 2 slice=28, cup=140

Lean ham | bacon | extra-lean ham, wafer-thin ham, low-fat ham
  - | 07028 | 3 slice=23, cup=140

Gammon | bacon | baked ham, ham steak, gammon steak, ham hock
  - | 10136 | 120 g, cup=140

Honey roast ham | bacon | honey ham
  - | 07938 | 2 slice=28

Prosciutto | bacon | parma ham, serrano ham, country ham
  - | 10141 | 2 slice=15

Salami | bacon
  - | 07072 | 3 slice=9.8

Pepperoni | bacon
  - | 07057 | 10 slice=2, cup=138

Chorizo | bacon | chorizo sausage
  - | 07019 | 30 g, slice=5, link=60, cup=130

Pastrami | bacon
  - | 13355 | 2 slice=28

Sliced roast beef (deli) | bacon | deli roast beef
  - | 07043 | 3 slice=9.3

Bologna | bacon | baloney
  - | 07008 | 1 slice=28

Mortadella | bacon | | tree_nuts?
  - | 07050 | 2 slice=15

Luncheon meat (tinned) | canned-food | spam, luncheon meat
  - | 07908 | 1 slice=56

Liver pâté | bacon | pate, liverwurst, chicken liver pate | milk?, egg?
  - | 07055 | 2 tbsp=13

Beef jerky | bacon | jerky, biltong | soy?, gluten?
  - | 19002 | 28 g, cup=85

Pork sausage * | hot-dog | sausage, banger, sausage meat | gluten?
  cooked | 07064 | 2 link=45, patty=27, cup=135
  raw | 07063 | 2 link=57, patty=38, cup=225

Breakfast sausage | hot-dog | sausage patty, chipolata, sausage link | gluten?
  cooked | ~07064 | 2 link=23, patty=27
  raw | ~07063 | 2 link=25

Italian sausage | hot-dog
  cooked | 07089 | 1 link=83
  raw | 07036 | 1 link=113

Bratwurst | hot-dog | brat | milk?
  - | 07013 | 1 link=85

Smoked sausage | hot-dog | kielbasa, polish sausage, andouille, andouille sausage
  - | 07968 | 1 link=85

Beef sausage | hot-dog
  - | 07956 | 1 link=43

Chicken sausage | hot-dog
  - | 07923 | 1 link=84

Frankfurter | hot-dog | wiener, hot dog sausage, frank | gluten?, milk?, soy?
  - | 07022 | 1 frank=48

Turkey frankfurter | hot-dog | turkey hot dog | gluten?, milk?, soy?
  - | 07025 | 1 frank=45

Black pudding | hot-dog | blood sausage | gluten
  - | 07005 | 2 slice=25
`;
