lines:
  - id: A
    name: 桃園機場捷運線 | Airport MRT Line
    colour: '#8246AF'
    headways: lightRail
    routes:
      A-1: A1-A22
      A-2: A1 A3 A8 A12 A13
    expresses: [A-2]
    stations: |
      A1 25.04869,121.51428 台北車站 Taipei Main Station
      A2 25.05480,121.48273 三重站 Sanchong Station
      A3 25.06171,121.45918 新北產業園區站 New Taipei Industrial Park Station
      A4 25.05924,121.44561 新莊副都心站 Xinzhuang Fuduxin Station
      A5 25.05321,121.43943 泰山站 Taishan Station
      A6 25.03321,121.42262 泰山貴和站 Taishan Guihe Station
      A7 25.04124,121.38543 體育大學站 National Taiwan Sport University Station
      A8 25.06053,121.37073 長庚醫院站 Chang Gung Memorial Hospital Station
      A9 25.06580,121.36134 林口站 Linkou Station
      A10 25.08080,121.28476 山鼻站 Shanbi Station
      A11 25.08646,121.26637 坑口站 Kengkou Station
      A12 25.08140,121.23783 機場第一航廈站 Airport Terminal 1 Station
      A13 25.07735,121.23213 機場第二航廈站 Airport Terminal 2 Station
      A14a 25.07007,121.22142 機場旅館站 Airport Hotel Station
      A15 25.05595,121.21048 大園站 Dayuan Station
      A16 25.03665,121.21556 橫山站 Hengshan Station
      A17 25.02417,121.22095 領航站 Linghang Station
      A18 25.01374,121.21406 高鐵桃園站 Taoyuan HSR Station
      A19 25.00199,121.20349 桃園體育園區站 Taoyuan Sports Park Station
      A20 24.98025,121.21627 興南站 Xingnan Station
      A21 24.96722,121.22114 環北站 Huanbei Station
      A22 24.95823,121.21936 老街溪站 Laojie River Station
