operators:
  115:
    name: 台一大車隊

routes:
  - id: 0098
    name: 幸福東石2路
    operators: [115]
    trips: { weekdays: 06:10-21:10/30, weekends: 06:40-20:40/60 }
    patterns:
      - id: 009801
        direction: 0
        stops: |
          朴子轉運站 果菜市場 朴子市場 樸靈宮 朴子醫院 蔦松村 下揖子 灣仔埔 下欍子埔 港口宮
          港口社區 鰲鼓 四股
      - id: 009802
        direction: 1
        stops: |
          四股 鰲鼓 港口社區 港口宮 下欍子埔 灣仔埔 下揖子 蔦松村 朴子醫院 樸靈宮 朴子市場
          果菜市場 朴子轉運站

places: |
  23.45887,120.24817 朴子轉運站 Puzi Bus Station
  23.46339,120.24710 果菜市場 Wholesale Market
  23.46544,120.24447 朴子市場 Puzi Market
  23.46388,120.23919 樸靈宮 Puling Temple
  23.46391,120.23473 朴子醫院 Puzi Hospital
  23.47132,120.21757 蔦松村 Niausong Village
  23.48781,120.20049 下揖子 Xiayizi
  23.49686,120.20852 灣仔埔 Wanzipu
  23.49742,120.19604 下欍子埔 Xiajiuzipu
  23.49571,120.18627 港口宮 Gangkougong
  23.49907,120.18008 港口社區 Gangkou Community
  23.49279,120.17362 鰲鼓 Aogu
  23.50794,120.16180 四股 Sigu
