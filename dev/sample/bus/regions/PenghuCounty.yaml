operators:
  78:
    name: 澎湖縣公共車船管理處 | City Bus and Ferry Management Office, Penghu County

routes:
  - id: 0761
    name: 13
    operators: [78]
    trips: { weekdays: 06:10-21:10/30, weekends: 06:40-20:40/60 }
    patterns:
      - id: 076101
        direction: 0
        stops: |
          馬公總站 23.5697,119.5653 惠民醫院 北辰市場 馬公分局站 忠烈祠站 生活博物館站
          文澳祖師廟 文澳國小 東文溫極殿 文山 案山兒童公園 案山北極殿 外東門站 案山北極殿
          案山兒童公園 文山 東文溫極殿 文澳國小 文澳祖師廟 生活博物館站 忠烈祠站 馬公分局站
          北辰市場站 縣政府站 後備司令部站 馬公總站

places: |
  23.56734,119.56427 馬公總站 Magong Station
  23.56943,119.56825 惠民醫院 ST.Camillus Hospital
  23.56986,119.57141 北辰市場 Beichen Market
  23.57010,119.57551 馬公分局站 Magong Precinct stop
  23.56833,119.57783 忠烈祠站 Martyrs' Shrine
  23.56688,119.57944 生活博物館站 Penghu Living Museum stop
  23.56538,119.58229 文澳祖師廟 Wenao zushi temple
  23.56488,119.58384 文澳國小 Wenao elementary school
  23.56151,119.58413 東文溫極殿 Dongwen wenji temple
  23.55940,119.58268 文山 Wenshan
  23.55830,119.58091 案山兒童公園 Anshan Childrens Park
  23.55726,119.57921 案山北極殿 Anshan beiji temple
  23.55390,119.57655 外東門站 Waidongmen stop
  23.56999,119.57133 北辰市場站 Beichen Market stop
  23.56960,119.56735 縣政府站 Penghu County Government stop
  23.56813,119.56619 後備司令部站 Penghu County Reserve Command stop
